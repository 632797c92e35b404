from gevent import monkey

# The tests run the server as production does: on gevent, patched before any other import.
monkey.patch_all()
