import { useTranslation } from 'react-i18next';

import type { PostView } from '../../../domain/contract/wall';
import { useElapsedTime } from '../../hooks/wall/useElapsedTime';
import { AppText } from '../Common/AppText';

type ContentAgeProps = { content: Pick<PostView, 'createdAt' | 'isEdited'> };

export function ContentAge({ content }: ContentAgeProps) {
  const { t } = useTranslation();
  const age = useElapsedTime(content.createdAt);

  return (
    <AppText variant="caption" color="hint">
      {content.isEdited ? t('wall.post.edited', { age }) : age}
    </AppText>
  );
}
