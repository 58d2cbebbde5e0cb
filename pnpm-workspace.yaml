packages:
  - apps/*
  - services/*
  - packages/*
  - e2e

savePrefix: ''
updateNotifier: false

# No install script runs: several would download binaries from outside the registry.
ignoreScripts: true

ignoredOptionalDependencies:
  - '@node-llama-cpp/*-cuda'
  - '@node-llama-cpp/*-cuda-ext'
  - '@node-llama-cpp/*-vulkan'

overrides:
  xml2js>sax: ^1.4.1
