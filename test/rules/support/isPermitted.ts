/** Resolves to false if the rules deny `request`. Any other failure is rethrown. */
export async function isPermitted(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
