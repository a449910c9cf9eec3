// Exports the iOS and Android bundles into dist/ and checks what they hold.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

type ExportedPlatform = { bundle: string; assets: { ext: string }[] };

/** Of the project's own files, a release holds only these. */
const RELEASE_SOURCE = /^\/(index\.tsx$|src\/|assets\/|node_modules\/)/;

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
execSync(`expo export -p ios -p android --source-maps ${bytecodeFlag}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const platforms: Record<string, ExportedPlatform> = JSON.parse(
  readFileSync('dist/metadata.json', 'utf8'),
).fileMetadata;
for (const [platform, { bundle, assets }] of Object.entries(platforms)) {
  const sources: string[] = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8')).sources;
  const strays = sources.filter((source) => source.startsWith('/') && !RELEASE_SOURCE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  if (!sources.includes('/src/device/expo/phoneServices.ts'))
    throw new Error(`The ${platform} bundle lacks phoneServices.ts`);

  const fontCount = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf').length;
  if (fontCount !== 1)
    throw new Error(`The ${platform} bundle holds ${fontCount} fonts; expected only Ionicons`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/; 1 font`);
}
