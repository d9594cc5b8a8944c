import which from 'which';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export const chromiumLaunchOptions = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
};

export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
  permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
};
