/** Durations are in milliseconds and distances in points. */
export const motion = {
  press: { scale: 0.97, opacity: 0.85, duration: 100 },
  appear: { distance: 20, duration: 400, stagger: 50, maxItemCount: 6 },
  sheet: { openDuration: 300, closeDuration: 250 },
  progress: { duration: 500 },
  skeleton: { opacity: 0.5, duration: 800 },
  points: {
    scale: 1.2,
    distance: 100,
    growDuration: 300,
    settleDuration: 150,
    holdDuration: 1000,
    exitDuration: 500,
  },
} as const;
