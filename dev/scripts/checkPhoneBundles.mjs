/** Fails if an exported phone bundle holds a module from dev/. Reads the bundles' source maps. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const exportDirectory = process.argv[2];

function listBundledSources(platform) {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
