# Every target installs and builds what it needs. TRG_* variables reach the server, and so does a .env file.

# An old make, such as macOS's, looks for a plain command on the PATH it was started with, unless SHELL is changed.
SHELL := /usr/bin/env sh
export PATH := $(CURDIR)/node_modules/.bin:$(PATH)
export EXPO_OFFLINE ?= 1
export EXPO_NO_TELEMETRY ?= 1
MAKEFLAGS += --no-print-directory
.DEFAULT_GOAL := help
.DELETE_ON_ERROR:

SERVER_PACKAGES := node_modules/.installed
APP_PACKAGES := mobile/node_modules/.installed
SERVER := dist/cli.js
WEB := dist/web/index.html
ENV_FILE := $(if $(wildcard .env),--env-file=.env)
BENCHMARKS ?= $(sort $(wildcard bench/*.bench.ts))

# Route files have brackets in their names, which make cannot list as prerequisites, so find compares the dates.
ifNewer = $(if $(shell find $(2) -newer $(1) -print -quit 2>/dev/null),always)
install = npm $(if $(wildcard $(1)),install --no-save,ci) --no-audit --no-fund --loglevel=error
step = @printf '\n\033[1m==> %s\033[0m\n' $(1)

.PHONY: help up build web check test test-api test-app test-e2e test-install bench simulate demo-seed format chromium openssl always

test-api bench: export TRG_TEST_CLI := $(CURDIR)/$(SERVER)

help: ## List the targets
	@awk -F ':.*## ' '/^[a-z0-9-]+:.*## / { printf "  make %-14s %s\n", $$1, $$2 }' Makefile

up: ## Start the sandbox: API, web app and /docs on one port
	@$(MAKE) -s -j2 build
	@exec node $(ENV_FILE) $(SERVER) serve

build: $(SERVER) $(WEB) ## Build the server and the web app into dist/

web: $(WEB)

test: ## Run every check and test
	@$(MAKE) -s -j2 build
	@$(MAKE) check test-api test-app test-e2e

check: $(SERVER_PACKAGES) $(APP_PACKAGES) ## Check format, lint and types
	$(call step,"Checking the code")
	oxfmt --check
	oxlint
	tsc
	cd mobile && npm run -s lint && npm run -s typecheck

test-api: $(SERVER) openssl ## Test core and the API, then the API on Postgres if TRG_TEST_POSTGRES_URL is set
	$(call step,"Testing core and the API on SQLite")
	env -u TRG_TEST_POSTGRES_URL vitest run
ifdef TRG_TEST_POSTGRES_URL
	$(call step,"Testing the API on Postgres")
	vitest run api/src --no-isolate --exclude 'api/src/bridge/**' --exclude 'api/src/guard/{kill,simulation}.test.ts'
endif

test-app: $(APP_PACKAGES) ## Test the app as iOS and Android, and export both bundles
	$(call step,"Testing the app")
	cd mobile && npm run -s test && npm run -s export:native

test-e2e: $(SERVER) $(WEB) chromium ## Tap through the web app in Chromium
	$(call step,"Testing in Chromium")
	playwright test

test-install: $(SERVER) $(WEB) ## Install from a tarball and from git, and have each refuse an order
	tsx scripts/testing/install.ts

bench: $(SERVER) $(WEB) chromium openssl ## Run the benchmarks, or those in BENCHMARKS=
	@failed=; for file in $(BENCHMARKS); do \
	  printf '\n\033[1m==> %s\033[0m\n' $$file; tsx $$file || failed="$$failed $$file"; \
	done; [ -z "$$failed" ] || { echo "Failed:$$failed"; exit 1; }

simulate: $(SERVER_PACKAGES) ## Run the guard against a faulty broker for 10,000 trading days
	tsx api/src/guard/testing/simulation/run.ts $(ARGS)

demo-seed: $(SERVER) ## Fill a sandbox account with three months of trading
	tsx $(ENV_FILE) scripts/demo-seed.ts $(ARGS)

format: $(SERVER_PACKAGES) ## Format the code
	oxfmt

chromium:
	@[ -n "$$TRG_CHROMIUM" ] || scripts/ensure-installed.sh chromium chromium chromium-browser google-chrome

openssl:
	@scripts/ensure-installed.sh openssl openssl

$(SERVER_PACKAGES): package-lock.json
	$(call step,"Installing the server's packages (up to two minutes if SQLite has to be compiled)")
	@$(call install,node_modules)
	@touch $@

$(APP_PACKAGES): mobile/package-lock.json
	$(call step,"Installing the app's packages (about a minute)")
	@cd mobile && $(call install,mobile/node_modules)
	@touch $@

$(SERVER): $(SERVER_PACKAGES) $(call ifNewer,$(SERVER),api/src core/src package.json scripts/bundle.ts)
	$(call step,"Building the server")
	@npm run -s prepare

$(WEB): $(APP_PACKAGES) $(call ifNewer,$(WEB),core/src mobile/src mobile/assets $(wildcard mobile/*.js*))
	$(call step,"Building the web app (one to two minutes the first time)")
	@cd mobile && npm run -s export:web
	@node scripts/compress-web.js
	@touch $@
