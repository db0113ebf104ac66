package: contract
output: internal/contract/contract.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Streams are plain handlers.
  exclude-tags: [events, media]
  skip-prune: true
  type-mapping:
    number:
      default:
        type: float64
