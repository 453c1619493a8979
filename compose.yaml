services:
  server:
    build: .
    restart: unless-stopped
    ports:
      - 127.0.0.1:3000:3000
    environment:
      DATABASE_URL: postgres://astrology@postgres/astrology
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PUBLIC_URL: ${PUBLIC_URL:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      # Without GUIDE_MODEL the built-in writer words the replies.
      GUIDE_MODEL: ${GUIDE_MODEL:-}
      GUIDE_MODEL_URL: ${GUIDE_MODEL:+http://ollama:11434/v1}
    volumes:
      - data:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: astrology
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U astrology
      interval: 5s
      retries: 12

  ollama:
    image: ollama/ollama
    restart: unless-stopped
    profiles: [model]
    volumes:
      - ollama:/root/.ollama

volumes:
  data:
  postgres:
  ollama:
