"""The production jobs: `celery --app inkfern.worker worker --beat`."""

from inkfern.jobs import create_celery
from inkfern.production import create_production_services

app = create_celery(create_production_services())
