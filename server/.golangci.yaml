version: '2'

linters:
  default: standard
  enable:
    - depguard
    - errorlint
    - exhaustive
    - misspell
    - unconvert
  settings:
    # Imports point one way: cmd → api → catalog, importer, media → auth, events → store, search, condition →
    # contract, migrations, cache. Only cmd imports config. Each rule denies the module and allows the layers below.
    depguard:
      rules:
        api:
          list-mode: lax
          files:
            - '**/internal/api/**'
            - '!$test'
          deny:
            - { pkg: kilopost/, desc: a package may import only the layers below it }
          allow:
            - kilopost/api
            - kilopost/internal/auth
            - kilopost/internal/cache
            - kilopost/internal/catalog
            - kilopost/internal/condition
            - kilopost/internal/contract
            - kilopost/internal/events
            - kilopost/internal/media
            - kilopost/internal/search
            - kilopost/internal/store
        services:
          list-mode: lax
          files:
            - '**/internal/catalog/**'
            - '**/internal/importer/**'
            - '**/internal/media/**'
            - '!$test'
          deny:
            - { pkg: kilopost/, desc: a package may import only the layers below it }
          allow:
            - kilopost/internal/auth
            - kilopost/internal/cache
            - kilopost/internal/condition
            - kilopost/internal/contract
            - kilopost/internal/events
            - kilopost/internal/importer/
            - kilopost/internal/search
            - kilopost/internal/store
        accounts-and-events:
          list-mode: lax
          files:
            - '**/internal/auth/**'
            - '**/internal/events/**'
            - '!$test'
          deny:
            - { pkg: kilopost/, desc: a package may import only the layers below it }
          allow:
            - kilopost/internal/cache
            - kilopost/internal/condition
            - kilopost/internal/contract
            - kilopost/internal/search
            - kilopost/internal/store
        foundation:
          list-mode: lax
          files:
            - '**/internal/store/**'
            - '**/internal/search/**'
            - '**/internal/condition/**'
            - '!**/storetest/**'
            - '!$test'
          deny:
            - { pkg: kilopost/, desc: a package may import only the layers below it }
          allow:
            - kilopost/internal/contract
            - kilopost/migrations
        leaves:
          list-mode: lax
          files:
            - '**/internal/cache/**'
            - '**/internal/config/**'
            - '**/internal/contract/**'
            - '**/migrations/**'
            - '!$test'
          deny:
            - { pkg: kilopost/, desc: a package may import only the layers below it }
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
