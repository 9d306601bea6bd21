export const TOPICS = ['swaps', 'messages', 'wishes', 'reports', 'decisions'] as const;
export type Topic = (typeof TOPICS)[number];

/** The code of each topic's notifications. Any other code is an event in a swap. */
export const TOPIC_CODES = {
  messages: 'message',
  wishes: 'wish_met',
  reports: 'new_report',
  decisions: 'moderated',
} as const;

const SCREENS: Partial<Record<Topic, string>> = {
  wishes: '/wishes?view=mine',
  reports: '/moderation',
  decisions: '/decisions',
};

export function topicOf(code: string): Topic {
  return TOPICS.find((topic) => topic !== 'swaps' && TOPIC_CODES[topic] === code) ?? 'swaps';
}

/** The screen of the app that a notification leads to. */
export function screenOf({ code, swapId }: { code: string; swapId: string | null }): string {
  return SCREENS[topicOf(code)] ?? `/swaps/${swapId}`;
}
