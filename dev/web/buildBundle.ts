// Writes a production bundle of the preview to the path in the first argument, for browser tests.
import { loadConfig, runBuild } from 'metro';
import { resolvePath } from '../paths';

async function buildBundle(outputPath: string | undefined) {
  const config = await loadConfig(
    { config: resolvePath('dev/web/metro.config.js') },
    { reporter: { update() {} } },
  );
  await runBuild(config, {
    entry: 'dev/web/index.tsx',
    platform: 'web',
    dev: false,
    minify: true,
    bundleOut: outputPath,
  });
}

buildBundle(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
