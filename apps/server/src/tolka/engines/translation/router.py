import math
from collections import defaultdict
from collections.abc import Collection, Iterable
from itertools import pairwise
from typing import NamedTuple

from tolka.engines.translation.base import LanguagePair, TranslationEngine

# Every model translates to or from English, except Apertium's Romance pairs, which use Spanish.
PIVOT_SEQUENCES = [(), ("en",), ("es",), ("en", "es"), ("es", "en")]


class Hop(NamedTuple):
    engine: TranslationEngine
    pair: LanguagePair

    @property
    def quality(self) -> float:
        return self.engine.pairs[self.pair]


Route = list[Hop]


class Router:
    def __init__(self, engines: Iterable[TranslationEngine]) -> None:
        self._hops: dict[LanguagePair, list[Hop]] = defaultdict(list)
        for engine in engines:
            for pair in engine.pairs:
                self._hops[pair].append(Hop(engine, pair))
        # Every source reaches every target, because each has a route to or from English.
        codes = {code for pair in self._hops for code in pair} - {"en"}
        sources = {code for code in codes if self.find_route(LanguagePair(code, "en"))}
        targets = {code for code in codes if self.find_route(LanguagePair("en", code))}
        self.source_languages = frozenset(sources | {"en"} if targets else sources)
        self.target_languages = frozenset(targets | {"en"} if sources else targets)
        self.languages = self.source_languages | self.target_languages

    def find_route(self, pair: LanguagePair, excluded_hops: Collection[Hop] = ()) -> Route | None:
        """Return the route with the highest product of its hops' qualities."""
        routes = []
        for pivots in PIVOT_SEQUENCES:
            if pair.source in pivots or pair.target in pivots:
                continue
            steps = [LanguagePair(*step) for step in pairwise([pair.source, *pivots, pair.target])]
            route = [hop for step in steps if (hop := self._find_hop(step, excluded_hops))]
            if len(route) == len(steps):
                routes.append(route)
        return max(routes, key=lambda route: math.prod(hop.quality for hop in route), default=None)

    def _find_hop(self, pair: LanguagePair, excluded_hops: Collection[Hop]) -> Hop | None:
        hops = [hop for hop in self._hops.get(pair, []) if hop not in excluded_hops]
        return max(hops, key=lambda hop: hop.quality, default=None)
