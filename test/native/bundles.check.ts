import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  readJson,
  resolvePath,
  ROOT_DIRECTORY,
  runCommand,
} from './support/repository';

const HERMES_BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = resolvePath(
  `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`,
);

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

describe.each(['android', 'ios'])('%s release bundle', platform => {
  let outputDirectory: string;
  let bundlePath: string;
  /** The bundled files, relative to the repository root. */
  let sourcePaths: string[];

  beforeAll(() => {
    outputDirectory = createTemporaryDirectory();
    bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    // The options of the Gradle and Xcode builds. NODE_ENV overrides the value that Jest sets.
    runCommand(
      'node',
      [
        'node_modules/react-native/cli.js',
        'bundle',
        '--entry-file=index.js',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      ],
      { NODE_ENV: 'production' },
    );
    sourcePaths = readJson<IndexSourceMap>(sourceMapPath)
      .sections.flatMap(section => section.map.sources)
      .map(source => path.relative(ROOT_DIRECTORY, resolvePath(source)));
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('compiles to Hermes bytecode', () => {
    const bytecodePath = `${bundlePath}.hbc`;

    runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

    expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  });

  it('contains the app and the native device services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['src/App.tsx', 'src/device/native/index.ts']),
    );
  });

  // Without the Babel transform, animations work in a browser and throw on a phone.
  it('contains transformed worklets', () => {
    expect(/\.__workletHash = \d+/.test(readFileSync(bundlePath, 'utf8'))).toBe(true);
  });

  it('contains nothing from dev/, test/ or the browser preview', () => {
    const excludedPattern =
      /^(dev|test|node_modules\/(react-native-web|react-dom))\/|^src\/.*\.test\./;

    expect(sourcePaths.filter(source => excludedPattern.test(source))).toEqual([]);
  });

  it('contains the release server address and not the debug one', () => {
    const { serverUrl } = readJson<{ serverUrl: string }>('src/config/release.json');

    expect(readFileSync(bundlePath, 'utf8').includes(`"${serverUrl}"`)).toBe(true);
    expect(sourcePaths).not.toContain('src/config/debug.json');
  });
});
