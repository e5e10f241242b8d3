const SUPPORTED_PLATFORMS = ['linux/x64', 'linux/arm64', 'darwin/arm64'];

/** Reports whether @valhallajs/valhallajs has binaries for this machine. Without, its import throws. */
export function isValhallaSupported(): boolean {
  return SUPPORTED_PLATFORMS.includes(`${process.platform}/${process.arch}`);
}
