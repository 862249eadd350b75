package: openapi
output: openapi.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [ISK]
compatibility:
  always-prefix-enum-values: true
