package: httpapi
output: server.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  overlay:
    path: go-types.overlay.yaml
compatibility:
  always-prefix-enum-values: true
