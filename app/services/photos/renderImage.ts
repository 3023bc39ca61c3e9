import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

/** Release the result: a decoded bitmap is native memory, which is garbage-collected too late. */
export async function renderImage(
  source: string | ImageRef,
  addTransforms?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    addTransforms?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
