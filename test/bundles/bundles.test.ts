import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist');
const MAX_BUNDLE_BYTES = 6_500_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

function readJson(filePath) {
  if (!existsSync(filePath))
    throw new Error(`${filePath} is missing. Run \`npm run build\` first.`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const findSources = (pattern) => sources.filter((source) => pattern.test(source));

  test('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('is at most 6.5 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('contains the production entry, the routes and the device wrappers', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['/index.tsx', '/app/_layout.tsx', '/src/device/device-services.ts']),
    );
  });

  test('contains nothing from dev/ or test/', () => {
    expect(findSources(/^\/(dev|test)\/|\/__tests__\//)).toEqual([]);
  });

  test("contains Firebase Auth's React Native build, which persists the session", () => {
    expect(findSources(/@firebase\/auth\/dist\/rn\//)).not.toEqual([]);
  });
});
