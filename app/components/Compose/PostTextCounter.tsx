import { useWatch } from 'react-hook-form';

import { TEXT_LIMITS } from '../../../domain/limits';
import type { PostFormControl } from '../../hooks/wall/usePostDraft';
import { CharacterCounter } from '../Common/CharacterCounter';

type PostTextCounterProps = { control: PostFormControl };

export function PostTextCounter({ control }: PostTextCounterProps) {
  const text = useWatch({ control, name: 'text' });

  return <CharacterCounter text={text} limit={TEXT_LIMITS.post} />;
}
