version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - intrange
    - misspell
    - modernize
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files:
            - '!$test'
            - '!**/server/dev/**'
            - '!**/*test/*.go'
          deny:
            - { pkg: wishbow/server/internal/apptest, desc: is for tests }
            - { pkg: wishbow/server/internal/auth/oidctest, desc: is for development and tests }
            - { pkg: wishbow/server/internal/mail/mailtest, desc: is for development and tests }
            - {
                pkg: wishbow/server/internal/reminder/remindertest,
                desc: is for development and tests,
              }
    misspell:
      mode: restricted
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - wishbow/server
