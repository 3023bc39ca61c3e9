import type { GradientName } from '../../constants/theme';

const AVATAR_GRADIENTS = ['sea', 'clay', 'forest', 'dusk', 'lagoon'] as const;

// A whole letter or digit with its combining marks, so a surrogate pair is never split.
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the initials of the first and last word of `name`, ignoring emoji and punctuation. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** Returns the same gradient for the same `id` on every device. */
export function getAvatarGradient(id: string): GradientName {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_GRADIENTS[checksum % AVATAR_GRADIENTS.length] ?? AVATAR_GRADIENTS[0];
}
