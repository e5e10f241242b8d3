package: apiclient
output: client.gen.go
generate:
  client: true
# The generated calls name the models without a package.
additional-imports:
  - { package: akuhire/server/api, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
