"""The production API: `gunicorn inkfern.wsgi:app` and `flask --app inkfern.wsgi`."""

from inkfern.app import create_app
from inkfern.production import create_production_services

app = create_app(create_production_services())
