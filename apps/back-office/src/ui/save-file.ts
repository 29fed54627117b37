/** Saves a reply as a file. A plain link could not carry the sign-in. */
export async function saveFile(reply: Response, name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await reply.blob());
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
