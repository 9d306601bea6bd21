import { SEARCH_LIMITS, searchSchema } from '@puzzle-swap/domain/items';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Input } from '@/ui/TextField';

const TYPING_PAUSE = 200;

interface SearchFieldProps {
  placeholder: string;
  /** Called at each pause in the typing. */
  onSearch(words: string): void;
}

/** Holds its own text, so that a keystroke does not draw the list below it again. */
export function SearchField({ placeholder, onSearch }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    const words = searchSchema.safeParse(text.replace(/\p{Cc}|\p{Cs}/gu, ' ')).data ?? '';
    const timer = setTimeout(() => search(words), words ? TYPING_PAUSE : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      pill
      label={t('items.search')}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={SEARCH_LIMITS.max}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon glyph={Search} size={18} tone="muted" />}
      trailing={
        text ? (
          <IconButton
            icon={X}
            tone="muted"
            label={t('items.clearSearch')}
            onPress={() => setText('')}
          />
        ) : null
      }
    />
  );
}
