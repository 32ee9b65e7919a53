/** Wraps the fake `sharing` so that it also draws the shared text in a sheet. */
export function addShareSheet(sharing) {
  return {
    ...sharing,
    async shareText(content) {
      await sharing.shareText(content);
      const sheet = document.getElementById('share-sheet');
      sheet.querySelector('p').textContent = content.message;
      sheet.showPopover();
    },
  };
}
