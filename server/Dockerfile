FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /srv/crewline
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY alembic.ini ./
COPY migrations migrations
COPY crewline crewline
RUN poetry install --only-root

FROM python:3.11-slim
RUN useradd --system crewline && install --directory --owner crewline /var/lib/crewline/files
COPY --from=build /srv/crewline /srv/crewline
WORKDIR /srv/crewline
ENV PATH=/srv/crewline/.venv/bin:$PATH API_HOST=0.0.0.0
USER crewline
EXPOSE 8000
CMD ["crewline", "serve"]
