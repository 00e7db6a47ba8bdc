"""Decides when the engine's language detection overrules the author's language."""

import structlog

from crewline.translation.engines.base import (
    EngineError,
    EngineUnavailableError,
    TranslationEngine,
)
from crewline.translation.placeholders import remove_verbatim_text

logger = structlog.get_logger(__name__)

# Detectors are confidently wrong on shorter text, such as "ok" or "Fix login".
MIN_LETTER_COUNT = 40
MIN_CONFIDENCE_PERCENT = 90
MAX_SAMPLE_LENGTH = 1000


def build_detection_sample(text: str) -> str | None:
    """Return the beginning of the prose in `text`, or None if it is too short."""
    sample = remove_verbatim_text(text)[:MAX_SAMPLE_LENGTH]
    return sample if sum(map(str.isalpha, sample)) >= MIN_LETTER_COUNT else None


def detect_language(engine: TranslationEngine, text: str) -> str | None:
    sample = build_detection_sample(text)
    if sample is None:
        return None
    try:
        detection = engine.detect_language(sample)
    except EngineUnavailableError:
        raise
    except EngineError as error:
        # A text on which detection fails must not block the changes queued after it.
        logger.warning("language_not_detected", reason=str(error))
        return None
    if detection and detection.confidence_percent >= MIN_CONFIDENCE_PERCENT:
        return detection.language
    return None
