"""The production API: `gunicorn inkfern.wsgi:app` and `flask --app inkfern.wsgi`."""

import logging

from inkfern.app import create_app
from inkfern.production import create_production_services

logging.basicConfig(format="[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s")
app = create_app(create_production_services())
