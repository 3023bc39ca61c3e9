/** Paths shared by deep links, push messages and the public link pages. */
export const linkPaths = {
  post: (postId: string) => `post/${postId}`,
  profile: (memberId: string) => `member/${memberId}`,
  conversation: (memberId: string) => `chat/${memberId}`,
  incomingRequests: () => 'connections?list=incoming',
  invitation: (referralCode: string) => `join/${referralCode}`,
};
