package: devapi
output: devapi.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
  client: true
import-mapping:
  ../../api/openapi.yaml: akuhire/server/api
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # An absent option is its zero value, which selects the default.
  prefer-skip-optional-pointer: true
