package: api
output: api/server.gen.go
generate:
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # A WebSocket upgrade needs the raw connection, which a strict handler does not get.
  exclude-operation-ids: [openEventSocket]
