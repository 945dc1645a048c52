import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';

import { Field, IconButton } from '@/components/ui';

const TYPING_PAUSE_MS = 300;
const LONGEST_SEARCH = 100;

/** Reports what was typed once the typing pauses. */
export function JournalSearch({ onSearch }: { onSearch: (search: string) => void }): ReactElement {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), text === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Field
      hidesLabel
      label={t`Search the journal`}
      placeholder={t`Search by symbol, tag or note`}
      className="px-4 pb-2"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LONGEST_SEARCH}
      value={text}
      onChangeText={setText}
      suffix={
        text !== '' && (
          <IconButton
            icon={X}
            label={t`Clear the search`}
            tone="muted"
            className="bg-transparent"
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
