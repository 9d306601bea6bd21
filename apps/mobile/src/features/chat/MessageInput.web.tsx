import { useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { Input } from '@/ui/TextField';
import type { MessageInputProps } from './MessageInput';

/** Grows with its text. Enter sends and Shift+Enter starts a line, except on a touch screen. */
export function MessageInput({ maxHeight, onEnter, ...props }: MessageInputProps) {
  const input = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const area = input.current as unknown as HTMLTextAreaElement;
    area.style.height = 'auto';
    if (props.value) area.style.height = `${area.scrollHeight}px`;
  }, [props.value]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    if (window.matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onEnter();
  }

  return (
    <Input
      {...props}
      pill
      multiline
      ref={input}
      numberOfLines={1}
      style={{ maxHeight }}
      onKeyPress={onKeyPress}
    />
  );
}
