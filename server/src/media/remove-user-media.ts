export const removeUserMedia: (
  dataDirectory: string,
  userId: string,
) => Promise<void> = async () => {};
