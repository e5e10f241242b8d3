FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /output/server ./cmd/server && mkdir /output/photos

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/server /server
# A new volume takes its owner from this directory.
COPY --from=build --chown=nonroot:nonroot /output/photos /photos
ENV PHOTO_DIRECTORY=/photos
EXPOSE 8080
ENTRYPOINT ["/server"]
