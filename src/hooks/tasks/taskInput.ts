import { z } from 'zod';

import { countCharacters } from '@/utils/countCharacters';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;
const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_ESTIMATE_HOURS = 999;
const ESTIMATE_STEP_HOURS = 0.25;

// Messages are error codes.
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'title_required')
  .refine((title) => countCharacters(title) <= MAX_TITLE_LENGTH, 'title_too_long');

export const descriptionSchema = z
  .string()
  .trim()
  .refine((text) => countCharacters(text) <= MAX_DESCRIPTION_LENGTH, 'description_too_long');

/** Takes a decimal comma or point. `1.000` is refused, since it means 1 or 1000 by region. */
export const estimateSchema = z
  .string()
  .trim()
  .regex(/^(\d*[.,]?\d+|\d+[.,])?$/, { error: 'estimate_not_number', abort: true })
  .regex(/^\d*([.,]\d{0,2})?$/, 'estimate_decimals')
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
  .pipe(
    z
      .number('estimate_too_large')
      .max(MAX_ESTIMATE_HOURS, 'estimate_too_large')
      .multipleOf(ESTIMATE_STEP_HOURS, 'estimate_step')
      .nullable(),
  );

export function normalizeTag(text: string): string {
  return text
    .normalize('NFC')
    .replace(/^[#\s]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The first line becomes the title. A longer message is also kept whole as the description. */
export function splitMessageText(messageText: string): { title: string; description: string } {
  const text = messageText.trim();
  const [firstLine = ''] = text.split('\n');
  const title = Array.from(firstLine).slice(0, MAX_TITLE_LENGTH).join('').trim();
  return { title, description: title === text ? '' : text };
}
