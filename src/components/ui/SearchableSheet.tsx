import { type ReactNode, useState } from 'react';

import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

interface SearchableSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'footer'> {
  /** Shows the search field when set. */
  searchPlaceholder?: string;
  renderContent: (searchText: string) => ReactNode;
}

/** A sheet that owns its search text and clears it after closing. */
export function SearchableSheet({
  searchPlaceholder,
  renderContent,
  ...sheetProps
}: SearchableSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');

  return (
    <Sheet
      {...sheetProps}
      header={
        searchPlaceholder && (
          <SearchField
            onChangeText={setSearchText}
            placeholder={searchPlaceholder}
            value={searchText}
          />
        )
      }
      isFullHeight={!!searchPlaceholder}
      isPadded={false}
      onClosed={() => setSearchText('')}
    >
      {renderContent(searchText)}
    </Sheet>
  );
}
