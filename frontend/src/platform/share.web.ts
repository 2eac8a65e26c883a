// Most desktop browsers have no share sheet.
export const canShare: boolean = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  // Closing the sheet without sharing rejects.
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
