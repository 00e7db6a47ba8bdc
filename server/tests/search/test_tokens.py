from crewline.core.search_tokens import MAX_VECTOR_BYTES, build_search_tokens


def test_tokens_of_a_large_text_fit_in_a_tsvector():
    tokens = build_search_tokens(" ".join(f"word{number}" for number in range(200_000)))

    assert tokens[0] == "word0"
    assert sum(len(token.encode()) for token in tokens) < MAX_VECTOR_BYTES
