def search(user, text, **parameters):
    return user.get_items("/search", q=text, **parameters)


def search_ids(user, text, **parameters):
    return [result["id"] for result in search(user, text, **parameters)]


def get_highlights(segments):
    return [segment["text"] for segment in segments if segment["isMatch"]]


def create_page(author, title="Handbook", body=""):
    return author.post("/wiki", json={"title": title, "body": body}).raise_for_status().json()
