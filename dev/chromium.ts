import which from 'which';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ?? commands.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is missing: put it on the PATH, or set CHROMIUM_PATH.');
  return found;
}
