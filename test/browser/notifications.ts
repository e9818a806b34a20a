/** Takes the place of the browser's notifications. `answer` is what the user says when asked. */
export async function watchNotifications(page, answer = 'granted') {
  const seen = { questions: 0, shown: [] };
  await page.exposeFunction('noteQuestion', () => (seen.questions += 1));
  await page.exposeFunction('noteShown', (notice) => seen.shown.push(notice));
  await page.addInitScript((permission) => {
    window.Notification = class {
      static get permission() {
        return sessionStorage.getItem('permission') ?? 'default';
      }
      static async requestPermission() {
        sessionStorage.setItem('permission', permission);
        await window.noteQuestion();
        return permission;
      }
      constructor(title, { body }) {
        window.noteShown({ title, body });
      }
    };
  }, answer);
  return seen;
}
