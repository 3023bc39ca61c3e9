import type { PointReason } from './model/points';

export const POINT_AMOUNTS: Record<PointReason, number> = {
  post: 10,
  comment: 2,
  like_received: 1,
  referral: 50,
};

export const DAILY_AWARD_CAPS = { post: 20, comment: 50 } as const;
