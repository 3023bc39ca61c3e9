import { useNavigation } from '@react-navigation/native';

import type { PostView } from '../../../domain/contract/wall';
import { cachePostDetail } from '../../controllers/wall/postCache';

export function useOpenPost() {
  const navigation = useNavigation();

  return (post: PostView, focus?: 'comment') => {
    cachePostDetail(post);
    navigation.navigate('Post', focus ? { postId: post.id, focus } : { postId: post.id });
  };
}
