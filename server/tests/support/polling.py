import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_value, timeout_seconds=60):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no truthy value within {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
