packages:
  - domain
  - backend
  - frontend
  - e2e
  - bench
  - tooling
saveExact: true
confirmModulesPurge: false
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - bcrypt
