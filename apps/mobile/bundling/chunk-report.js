const { writeFileSync } = require('node:fs');
const { relative, resolve, sep } = require('node:path');

/** A module and all that it imports without `import()`. */
function staticImports(graph, path) {
  const found = new Set([path]);
  for (const next of found) {
    for (const { absolutePath, data } of graph.dependencies.get(next)?.dependencies.values() ??
      []) {
      if (!data.data.asyncType) found.add(absolutePath);
    }
  }
  return [...found];
}

function describeChunks(artifacts, graph, projectRoot) {
  const scripts = artifacts.filter(({ type }) => type === 'js');
  const shared = scripts.find(({ originFilename }) => originFilename.endsWith('__common.js'));
  const sharedModules = new Set(shared?.metadata.modulePaths);
  return scripts.map((script) => {
    const origin = resolve(projectRoot, script.originFilename);
    return {
      url: `/${script.filename.replace(/^\//, '')}`,
      origin: relative(projectRoot, origin).replaceAll(sep, '/'),
      kind: script === shared ? 'shared' : script.metadata.isAsync ? 'lazy' : 'start',
      modules: script.metadata.modulePaths,
      needsShared: staticImports(graph, origin).some((path) => sharedModules.has(path)),
    };
  });
}

/** Writes where each chunk came from to the file in CHUNK_REPORT, for scripts/build-web.ts. */
exports.withChunkReport = (serializer) =>
  Object.assign(async (entry, preModules, graph, options) => {
    const bundle = await serializer(entry, preModules, graph, options);
    if (process.env.CHUNK_REPORT) {
      const chunks = describeChunks(bundle.artifacts, graph, options.projectRoot);
      writeFileSync(process.env.CHUNK_REPORT, JSON.stringify(chunks));
    }
    return bundle;
  }, serializer);
