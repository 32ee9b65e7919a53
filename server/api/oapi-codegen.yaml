package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No operation refers to the WebSocket messages.
  skip-prune: true
additional-imports:
  - package: amptap/server/internal/timestamp
