// Exports the iOS and Android bundles into dist/ and checks what they hold.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** On Android, expo-router imports Material Symbols unconditionally. */
const ALLOWED_FONTS = ['Ionicons.ttf', 'MaterialSymbols_400Regular.ttf'];

/** Of the project's own files, a release holds only these. */
const RELEASE_SOURCE = /^\/(index\.tsx$|src\/|assets\/|node_modules\/)/;

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
execSync(`expo export -p ios -p android --source-maps ${bytecodeFlag}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const platforms: Record<string, { bundle: string }> = JSON.parse(
  readFileSync('dist/metadata.json', 'utf8'),
).fileMetadata;
for (const [platform, { bundle }] of Object.entries(platforms)) {
  const sources: string[] = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8')).sources;
  const strays = sources.filter((source) => source.startsWith('/') && !RELEASE_SOURCE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  if (!sources.includes('/src/device/expo/phoneServices.ts')) {
    throw new Error(`The ${platform} bundle lacks phoneServices.ts`);
  }

  const fonts = sources
    .filter((source) => /\.[ot]tf$/.test(source))
    .map((source) => path.basename(source));
  if (fonts.some((font) => !ALLOWED_FONTS.includes(font))) {
    throw new Error(`The ${platform} bundle holds the fonts ${fonts.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/; fonts: ${fonts.join(', ')}`,
  );
}
