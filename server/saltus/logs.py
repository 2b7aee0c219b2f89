import logging
import traceback


def configure_logging(level: str) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("saltus").setLevel(level)


def describe_exception(error: BaseException) -> str:
    """Return the type and stack of `error`, but not its message, which can quote user data."""
    cause = f" from {type(error.__cause__).__name__}" if error.__cause__ else ""
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__name__}{cause}\n{stack}"
