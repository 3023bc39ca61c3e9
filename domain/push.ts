export interface NotificationSettings {
  connections: boolean;
  messages: boolean;
  comments: boolean;
}

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  connections: true,
  messages: true,
  comments: true,
};

export const SETTING_BY_PUSH_KIND = {
  request: 'connections',
  acceptance: 'connections',
  message: 'messages',
  comment: 'comments',
  reply: 'comments',
} as const satisfies Record<string, keyof NotificationSettings>;
export type PushKind = keyof typeof SETTING_BY_PUSH_KIND;

export interface PushMessage {
  kind: PushKind;
  title: string;
  body: string;
  /** The in-app link path that a tap opens, built with `linkPaths`. */
  path: string;
}

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;

export interface Device {
  token: string;
  platform: (typeof DEVICE_PLATFORMS)[number];
}
