import { collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { getServices } from '../../services/appServices';
import { showFailure } from '../../services/errorMessages';
import { invalidateOperations, updateCachedItems } from '../../services/query/operationCache';
import { requireUserId } from '../../stores/sessionStore';

export function getSavedPostsCollection(userId: string) {
  return collection(getServices().firebase.firestore, 'users', userId, 'savedPosts');
}

/** The listener in `wallSync` reports the write at once, and reverts it if it is refused. */
export async function setPostSaved(postId: string, isSaved: boolean): Promise<void> {
  const reference = doc(getSavedPostsCollection(requireUserId()), postId);

  try {
    if (isSaved) {
      await setDoc(reference, { savedAt: serverTimestamp() });
    } else {
      await deleteDoc(reference);
      updateCachedItems('listSavedPosts', (posts) => posts.filter((post) => post.id !== postId));
    }
    invalidateOperations('listSavedPosts');
  } catch (error) {
    showFailure(error, () => void setPostSaved(postId, isSaved));
  }
}
