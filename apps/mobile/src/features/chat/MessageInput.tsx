import { Input, type InputProps } from '@/ui/TextField';

export interface MessageInputProps extends InputProps {
  maxHeight: number;
  /** Called for the Enter key, where there is a real keyboard. */
  onEnter(): void;
}

/** On a phone a multi-line field grows by itself, and its return key starts a line. */
export function MessageInput({ maxHeight, onEnter: _, ...props }: MessageInputProps) {
  return <Input {...props} pill multiline style={{ maxHeight }} />;
}
