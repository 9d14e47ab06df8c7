import asyncio

from tolka.engines.translation.model_cache import ModelCache


class RecordingModel:
    is_closed = False

    async def close(self):
        self.is_closed = True


async def use_model(cache, key, size_bytes=40):
    async with cache.use_model(key, size_bytes, RecordingModel) as model:
        return model


async def test_model_is_loaded_once():
    cache = ModelCache(100)
    assert await use_model(cache, "first") is await use_model(cache, "first")


async def test_least_recently_used_model_is_unloaded_at_the_limit():
    cache = ModelCache(100)
    first, second, _, _ = [await use_model(cache, key) for key in ("a", "b", "a", "c")]
    assert (first.is_closed, second.is_closed, cache.used_bytes) == (False, True, 80)


async def test_request_waits_for_the_memory_of_a_model_in_use():
    cache = ModelCache(50)
    async with cache.use_model("first", 40, RecordingModel) as first:
        request = asyncio.create_task(use_model(cache, "second"))
        await asyncio.sleep(0)
        assert not request.done()
        assert not first.is_closed
    await request
    assert first.is_closed


async def test_model_larger_than_the_limit_runs_alone():
    cache = ModelCache(50)
    await use_model(cache, "small")
    await use_model(cache, "large", size_bytes=80)
    assert cache.used_bytes == 80
