package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Socket payloads are referenced by no path.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
