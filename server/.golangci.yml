version: '2'
run:
  tests: true
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - durationcheck
    - errorlint
    - intrange
    - nolintlint
    - unconvert
    - unparam
    - usestdlibvars
    - wastedassign
  exclusions:
    generated: lax
    presets:
      - std-error-handling
    rules:
      # DiscardResponse closes the body, which the linter cannot see from another package.
      - linters: [bodyclose]
        source: 'DiscardResponse\('
formatters:
  enable:
    - gofmt
    - goimports
