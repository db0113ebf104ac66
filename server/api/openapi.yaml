openapi: 3.1.0
info:
  title: Kilopost API
  version: 1.0.0
  description: |
    Read-only road conditions (public) and roadside systems (staff).
    Times are RFC 3339 in UTC. Errors are application/problem+json with a stable `code`.
    Public responses carry an ETag and answer a matching If-None-Match with 304.
security:
  - accessToken: []
tags:
  - { name: public, description: Needs no token and is cacheable. }
  - { name: health, description: Probes for a load balancer. }
  - { name: auth, description: Staff sessions. }
  - { name: staff, description: Filtered by the account's areas and never cached. }
  - { name: events, description: Server-Sent Events for staff. }
  - { name: media, description: 'Relayed camera media, authorized by a token in the query.' }
paths:
  /points:
    get:
      operationId: listPoints
      summary: List points
      description: |
        Needs at least one filter; filters combine. The lighting layer needs a filter other than `layer`.
        Points are sorted by id.
      tags: [public]
      security: []
      parameters:
        - name: province
          in: query
          description: ISO 3166-2 code, Thai name or English name.
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: tile
          in: query
          description: Web Mercator tile as z/x/y. The zoom must be 9.
          schema: { type: string, minLength: 1, maxLength: 20 }
        - name: road
          in: query
          description: One whole road number, with or without its dot.
          schema: { $ref: '#/components/schemas/RoadNumber' }
        - name: ids
          in: query
          description: Point ids. Unknown ids are left out.
          explode: false
          schema: { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/Identifier' } }
        - name: layer
          in: query
          explode: false
          schema: { type: array, minItems: 1, maxItems: 6, items: { $ref: '#/components/schemas/Layer' } }
      responses:
        '200':
          description: The matching points.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Point' } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /points/{id}:
    get:
      operationId: getPoint
      summary: Get one point
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The point.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Point' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /traffic/{id}:
    get:
      operationId: getTraffic
      summary: Get the latest complete hour and its 24-hour history
      description: |
        Answers 404 with code `no_reading` when the point exists but has no reading.
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The traffic counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrafficDetail' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /flood/{id}:
    get:
      operationId: getFlood
      summary: Get the latest flood reading and its 24-hour history
      description: |
        Answers 404 with code `no_reading` when the point exists but has no reading.
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The flood readings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FloodDetail' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /air/{id}:
    get:
      operationId: getAir
      summary: Get the latest air reading and its 24-hour history
      description: |
        Answers 404 with code `no_reading` when the point exists but has no reading.
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The air readings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirDetail' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /signs/{id}:
    get:
      operationId: getSign
      summary: Get the status of a message sign
      description: |
        Answers 404 with code `no_reading` when the point exists but has no reading.
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The latest check.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignStatus' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /signals/{id}:
    get:
      operationId: getSignal
      summary: Get a signal junction
      description: |
        Answers 404 with code `no_reading` when `adaptive` is not recorded.
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The junction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Signal' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /lighting/{id}:
    get:
      operationId: getLighting
      summary: Get a lighting cabinet
      description: |
        Answers 404 with code `no_reading` when `lampCount` is not recorded.
      tags: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The cabinet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LightingCabinet' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /roads/{roadNo}:
    get:
      operationId: getRoad
      summary: Get one road
      description: |
        Answers 404 when the road is not in the register and has no point.
      tags: [public]
      security: []
      parameters:
        - name: roadNo
          in: path
          required: true
          description: One whole road number, with or without its dot.
          schema: { type: string }
      responses:
        '200':
          description: The road.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Road' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /search:
    get:
      operationId: searchCatalog
      summary: Search roads, provinces and places
      tags: [public]
      security: []
      parameters:
        - name: q
          in: query
          required: true
          description: Matched as a substring, ignoring case, spaces, dots and tone marks.
          schema: { type: string, minLength: 2, maxLength: 100 }
      responses:
        '200':
          description: The ranked matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /overview:
    get:
      operationId: getOverview
      summary: Summarize every province
      tags: [public]
      security: []
      responses:
        '200':
          description: All 77 provinces, sorted by code.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ProvinceOverview' } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: checkLiveness
      summary: Report that the process runs
      tags: [health]
      security: []
      responses:
        '200':
          description: The process runs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Report that the first snapshot has loaded
      tags: [health]
      security: []
      responses:
        '200':
          description: Data routes answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: logIn
      summary: Start a session
      description: |
        401 `invalid_credentials` for an unknown user or a wrong password, 403 `no_staff_access` for the right
        password without the staff role, 429 `throttled` with Retry-After after repeated failures.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token
      description: |
        401 when the session has ended.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The session with new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke a session
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204': { description: The session is revoked or was already invalid. }
        default: { $ref: '#/components/responses/Problem' }
  /staff/home:
    get:
      operationId: getStaffHome
      summary: List the faulty devices
      tags: [staff]
      responses:
        '200':
          description: Device counts and faults.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffHome' }
        default: { $ref: '#/components/responses/Problem' }
  /staff/events:
    get:
      operationId: streamStaffEvents
      summary: Stream change notifications
      description: |
        Each event is named `change` and its data is a ChangeEvent. The first has kind `all`. A comment line is sent at
        least every 20 seconds. The stream ends when the token expires or the account loses access.
      tags: [events]
      responses:
        '200':
          description: The event stream.
          content:
            'text/event-stream':
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /systems:
    get:
      operationId: listSystems
      summary: Count sites by system type
      tags: [staff]
      responses:
        '200':
          description: All nine system types, in the order of the enum.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SystemSummary' } }
        default: { $ref: '#/components/responses/Problem' }
  /sites:
    get:
      operationId: listSites
      summary: List sites
      tags: [staff]
      parameters:
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/SystemType' }
        - $ref: '#/components/parameters/RoadSearch'
        - name: q
          in: query
          description: Matched against the site names, road number and road names, like /search.
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: scope
          in: query
          description: With `all`, sites of every area are listed with the required fields only.
          schema: { type: string, enum: [area, all], default: area }
      responses:
        '200':
          description: The sites, sorted by road and id.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Site' } }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}:
    get:
      operationId: getSite
      summary: Get a site with its devices
      description: |
        Answers 403 with code `outside_area` for a site in another area.
      tags: [staff]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/stats:
    get:
      operationId: getSiteStats
      summary: Get the statistics of a site
      description: |
        Answers 403 with code `outside_area` for a site in another area.
      tags: [staff]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: range
          in: query
          description: Defaults to 24h.
          schema: { $ref: '#/components/schemas/StatsRange' }
      responses:
        '200':
          description: One series per metric.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteStats' }
        default: { $ref: '#/components/responses/Problem' }
  /cameras:
    get:
      operationId: listCameras
      summary: List cameras
      tags: [staff]
      parameters:
        - $ref: '#/components/parameters/RoadSearch'
      responses:
        '200':
          description: The cameras, sorted by road, site and name.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Camera' } }
        default: { $ref: '#/components/responses/Problem' }
  /alerts:
    get:
      operationId: listAlerts
      summary: List one alert per offline camera
      tags: [staff]
      responses:
        '200':
          description: Sorted by severity descending, then unacknowledged first, then longest offline.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/CameraAlert' } }
        default: { $ref: '#/components/responses/Problem' }
  /media/{cameraId}/stream.m3u8:
    get:
      operationId: getCameraPlaylist
      summary: Relay the playlist of a camera
      tags: [media]
      security:
        - mediaToken: []
      parameters:
        - $ref: '#/components/parameters/CameraId'
      responses:
        '200':
          description: The playlist with every URI rewritten.
          content:
            'application/vnd.apple.mpegurl':
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /media/{cameraId}/resources/{resourceId}:
    get:
      operationId: getCameraResource
      summary: Relay a playlist, segment, key or map
      tags: [media]
      security:
        - mediaToken: []
      parameters:
        - $ref: '#/components/parameters/CameraId'
        - name: resourceId
          in: path
          required: true
          description: Opaque value from a rewritten playlist.
          schema: { type: string, minLength: 1, maxLength: 4096 }
        - name: query
          in: query
          description: Opaque value from a rewritten playlist, valid only with its resourceId.
          schema: { type: string, minLength: 1, maxLength: 4096 }
      responses:
        '200':
          description: The resource.
          content:
            '*/*':
              schema: { type: string }
        '206':
          description: The requested byte range.
          content:
            '*/*':
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /media/{cameraId}/image:
    get:
      operationId: getCameraImage
      summary: Relay the last image of a camera
      tags: [media]
      security:
        - mediaToken: []
      parameters:
        - $ref: '#/components/parameters/CameraId'
      responses:
        '200':
          description: The image.
          content:
            'image/*':
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    mediaToken: { type: apiKey, in: query, name: token }
  parameters:
    # Path parameters have no length limit, because the validator would measure their percent-encoded form.
    Id: { name: id, in: path, required: true, schema: { type: string } }
    CameraId: { name: cameraId, in: path, required: true, schema: { type: string } }
    RoadSearch:
      name: road
      in: query
      description: Matched against the road number and road names, like /search.
      schema: { type: string, minLength: 1, maxLength: 100 }
  responses:
    NotModified:
      description: If-None-Match holds the current ETag.
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Identifier: { type: string, minLength: 1, maxLength: 64 }
    RoadNumber: { type: string, minLength: 1, maxLength: 32 }
    ProblemCode:
      type: string
      enum:
        [
          invalid_request,
          request_too_large,
          not_found,
          no_reading,
          method_not_allowed,
          unauthorized,
          invalid_credentials,
          no_staff_access,
          outside_area,
          throttled,
          camera_unavailable,
          unavailable,
          internal,
        ]
    Problem:
      type: object
      additionalProperties: false
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Layer:
      type: string
      enum: [traffic, flood, air, vms, signal, lighting]
    PointStatus:
      type: string
      description: Derived from the latest reading, whatever its age.
      enum: [ok, warning, critical, fault, unknown]
    TrafficLevel:
      type: string
      enum: [light, moderate, heavy]
    FloodLevel:
      type: string
      enum: [normal, watch, flooded]
    FloodTrend:
      type: string
      enum: [rising, steady, falling]
    AqiBand:
      type: string
      enum: [good, moderate, sensitive, unhealthy, veryUnhealthy]
    Point:
      type: object
      additionalProperties: false
      required:
        [id, layer, name, nameEn, roadNo, province, district, kilometer, lat, lng, status, updatedAt, latestReading]
      properties:
        id: { type: string }
        layer: { $ref: '#/components/schemas/Layer' }
        name: { type: string }
        nameEn: { type: [string, 'null'] }
        roadNo: { type: string }
        province: { type: string, description: 'ISO 3166-2 code.' }
        district: { type: [string, 'null'] }
        kilometer: { type: [number, 'null'] }
        lat: { type: number }
        lng: { type: number }
        status: { $ref: '#/components/schemas/PointStatus' }
        updatedAt:
          {
            type: [string, 'null'],
            format: date-time,
            description: 'Time of the latest reading; for traffic, the end of its hour. Null for signals, lighting and no reading.',
          }
        latestReading: { oneOf: [{ $ref: '#/components/schemas/LatestReading' }, { type: 'null' }] }
    LatestReading:
      oneOf:
        - $ref: '#/components/schemas/TrafficSummary'
        - $ref: '#/components/schemas/FloodSummary'
        - $ref: '#/components/schemas/AirSummary'
        - $ref: '#/components/schemas/SignSummary'
        - $ref: '#/components/schemas/SignalSummary'
        - $ref: '#/components/schemas/LightingSummary'
      discriminator:
        propertyName: layer
        mapping:
          traffic: '#/components/schemas/TrafficSummary'
          flood: '#/components/schemas/FloodSummary'
          air: '#/components/schemas/AirSummary'
          vms: '#/components/schemas/SignSummary'
          signal: '#/components/schemas/SignalSummary'
          lighting: '#/components/schemas/LightingSummary'
    TrafficSummary:
      type: object
      additionalProperties: false
      required: [layer, hourStart, total, usualPeakTotal, peakRatio, trafficLevel]
      properties:
        layer: { type: string, enum: [traffic] }
        hourStart: { type: string, format: date-time }
        total: { type: integer }
        usualPeakTotal: { type: integer, description: '0 when unknown.' }
        peakRatio: { type: [number, 'null'], description: 'Unrounded; null when usualPeakTotal is 0.' }
        trafficLevel: { oneOf: [{ $ref: '#/components/schemas/TrafficLevel' }, { type: 'null' }] }
    FloodSummary:
      type: object
      additionalProperties: false
      required: [layer, level, waterCm, passable, waterChangeCmPerHour, trend, readAt]
      properties:
        layer: { type: string, enum: [flood] }
        level: { $ref: '#/components/schemas/FloodLevel' }
        waterCm: { type: [number, 'null'] }
        passable: { type: [boolean, 'null'], description: 'As reported by the authority; never inferred from depth.' }
        waterChangeCmPerHour: { type: [number, 'null'] }
        trend: { oneOf: [{ $ref: '#/components/schemas/FloodTrend' }, { type: 'null' }] }
        readAt: { type: string, format: date-time }
    AirSummary:
      type: object
      additionalProperties: false
      required: [layer, aqi, band, pm25, stationName, source, measuredAt]
      properties:
        layer: { type: string, enum: [air] }
        aqi: { type: integer, description: 'US EPA 2024 scale.' }
        band: { $ref: '#/components/schemas/AqiBand' }
        pm25: { type: number, description: '24-hour average in µg/m³.' }
        stationName: { type: string }
        source: { type: string }
        measuredAt: { type: string, format: date-time }
    SignSummary:
      type: object
      additionalProperties: false
      required: [layer, working, checkedAt]
      properties:
        layer: { type: string, enum: [vms] }
        working: { type: boolean }
        checkedAt: { type: string, format: date-time }
    SignalSummary:
      type: object
      additionalProperties: false
      required: [layer, adaptive]
      properties:
        layer: { type: string, enum: [signal] }
        adaptive: { type: boolean }
    LightingSummary:
      type: object
      additionalProperties: false
      required: [layer, lampCount, circuitCount]
      properties:
        layer: { type: string, enum: [lighting] }
        lampCount: { type: integer }
        circuitCount: { type: [integer, 'null'] }
    TrafficDetail:
      type: object
      additionalProperties: false
      required: [pointId, hourStart, total, usualPeakTotal, peakRatio, trafficLevel, byType, history]
      properties:
        pointId: { type: string }
        hourStart: { type: string, format: date-time }
        total: { type: integer }
        usualPeakTotal: { type: integer, description: '0 when unknown.' }
        peakRatio: { type: [number, 'null'], description: 'Unrounded; null when usualPeakTotal is 0.' }
        trafficLevel: { oneOf: [{ $ref: '#/components/schemas/TrafficLevel' }, { type: 'null' }] }
        byType: { type: object, additionalProperties: { type: integer } }
        history:
          {
            type: array,
            items: { $ref: '#/components/schemas/TrafficBucket' },
            description: 'The 24 hours that end with hourStart, oldest first.',
          }
    TrafficBucket:
      type: object
      additionalProperties: false
      required: [hourStart, total]
      properties:
        hourStart: { type: string, format: date-time }
        total: { type: [integer, 'null'], description: 'Null for a missing hour.' }
    FloodDetail:
      type: object
      additionalProperties: false
      required: [pointId, level, waterCm, passable, waterChangeCmPerHour, trend, readAt, history]
      properties:
        pointId: { type: string }
        level: { $ref: '#/components/schemas/FloodLevel' }
        waterCm: { type: [number, 'null'] }
        passable: { type: [boolean, 'null'], description: 'As reported by the authority; never inferred from depth.' }
        waterChangeCmPerHour: { type: [number, 'null'] }
        trend: { oneOf: [{ $ref: '#/components/schemas/FloodTrend' }, { type: 'null' }] }
        readAt: { type: string, format: date-time }
        history:
          {
            type: array,
            items: { $ref: '#/components/schemas/FloodSample' },
            description: 'Readings of the 24 hours that end at readAt, oldest first.',
          }
    FloodSample:
      type: object
      additionalProperties: false
      required: [readAt, level, waterCm]
      properties:
        readAt: { type: string, format: date-time }
        level: { $ref: '#/components/schemas/FloodLevel' }
        waterCm: { type: [number, 'null'] }
    AirDetail:
      type: object
      additionalProperties: false
      required: [pointId, aqi, band, pm25, stationName, source, measuredAt, history]
      properties:
        pointId: { type: string }
        aqi: { type: integer, description: 'US EPA 2024 scale.' }
        band: { $ref: '#/components/schemas/AqiBand' }
        pm25: { type: number, description: '24-hour average in µg/m³.' }
        stationName: { type: string }
        source: { type: string }
        measuredAt: { type: string, format: date-time }
        history:
          {
            type: array,
            items: { $ref: '#/components/schemas/AirSample' },
            description: 'Readings of the 24 hours that end at measuredAt, oldest first.',
          }
    AirSample:
      type: object
      additionalProperties: false
      required: [measuredAt, aqi, pm25]
      properties:
        measuredAt: { type: string, format: date-time }
        aqi: { type: integer }
        pm25: { type: number }
    SignStatus:
      type: object
      additionalProperties: false
      required: [pointId, working, checkedAt]
      properties:
        pointId: { type: string }
        working: { type: boolean }
        checkedAt: { type: string, format: date-time }
    Signal:
      type: object
      additionalProperties: false
      required: [pointId, adaptive]
      properties:
        pointId: { type: string }
        adaptive: { type: boolean }
    LightingCabinet:
      type: object
      additionalProperties: false
      required: [pointId, lampCount, circuitCount]
      properties:
        pointId: { type: string }
        lampCount: { type: integer }
        circuitCount: { type: [integer, 'null'] }
    Road:
      type: object
      additionalProperties: false
      required: [roadNo, name, nameEn, provinces, pointCount]
      properties:
        roadNo: { type: string }
        name: { type: [string, 'null'], description: 'Null when the road is not in the register.' }
        nameEn: { type: [string, 'null'] }
        provinces:
          {
            type: array,
            items: { type: string },
            description: 'Codes of the provinces of its points or, without points, of the province that its prefix names.',
          }
        pointCount: { type: integer }
    Province:
      type: object
      additionalProperties: false
      required: [code, name, nameEn]
      properties:
        code: { type: string }
        name: { type: string }
        nameEn: { type: string }
    SearchResults:
      type: object
      description: At most 40 of each group.
      additionalProperties: false
      required: [roads, provinces, places]
      properties:
        roads: { type: array, items: { $ref: '#/components/schemas/Road' } }
        provinces: { type: array, items: { $ref: '#/components/schemas/Province' } }
        places: { type: array, items: { $ref: '#/components/schemas/Point' } }
    ProvinceOverview:
      type: object
      additionalProperties: false
      required: [code, name, nameEn, lat, lng, pointCounts, floodedReadTimes, latestFloodReadAt]
      properties:
        code: { type: string }
        name: { type: string }
        nameEn: { type: string }
        lat: { type: number }
        lng: { type: number }
        pointCounts: { $ref: '#/components/schemas/PointCounts' }
        floodedReadTimes:
          {
            type: array,
            items: { type: string, format: date-time },
            description: 'The reading time of each point last read as flooded or impassable.',
          }
        latestFloodReadAt:
          { type: [string, 'null'], format: date-time, description: 'The newest flood reading of any level.' }
    PointCounts:
      type: object
      additionalProperties: false
      required: [traffic, flood, air, vms, signal, lighting]
      properties:
        traffic: { type: integer }
        flood: { type: integer }
        air: { type: integer }
        vms: { type: integer }
        signal: { type: integer }
        lighting: { type: integer }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [username, password]
      properties:
        username: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 1024 }
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2048 }
    Session:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/StaffUser' }
    StaffUser:
      type: object
      additionalProperties: false
      required: [id, displayName, role, areaCodes]
      properties:
        id: { type: string }
        displayName: { type: string }
        role: { type: string, enum: [staff] }
        areaCodes: { type: array, items: { type: string } }
    SystemType:
      type: string
      enum: [cctv, incident, counting, signal, crosswalk, lighting, vms, wim, tunnelBridge]
    DeviceStatus:
      type: string
      enum: [online, offline, fault]
    SiteStatus:
      type: string
      description: Faulty when any device is offline or in fault.
      enum: [online, faulty]
    StatsRange:
      type: string
      enum: [24h, 7d, 30d]
    ChangeKind:
      type: string
      enum: [all, sites, equipment, cameras, alerts, stats]
    ChangeEvent:
      type: object
      additionalProperties: false
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ChangeKind' }
    StaffHome:
      type: object
      additionalProperties: false
      required: [areaCodes, statusCheckedAt, deviceCounts, faultyDevices]
      properties:
        areaCodes: { type: array, items: { type: string }, description: 'The current areas of the account.' }
        statusCheckedAt:
          {
            type: [string, 'null'],
            format: date-time,
            description: 'When the web system last wrote any device status.',
          }
        deviceCounts: { $ref: '#/components/schemas/DeviceCounts' }
        faultyDevices:
          {
            type: array,
            items: { $ref: '#/components/schemas/FaultyDevice' },
            description: 'Most recent failure first; unknown start last.',
          }
    DeviceCounts:
      type: object
      additionalProperties: false
      required: [total, online, offline, fault]
      properties:
        total: { type: integer }
        online: { type: integer }
        offline: { type: integer }
        fault: { type: integer }
    FaultyDevice:
      type: object
      additionalProperties: false
      required: [id, deviceType, name, status, since, systemType, siteId, siteName, siteNameEn, roadNo, areaCode]
      properties:
        id: { type: string, description: 'Unique within its deviceType.' }
        deviceType: { type: string, enum: [equipment, camera] }
        name: { type: string, description: 'The name of a camera, or the kind of an equipment row.' }
        status: { $ref: '#/components/schemas/DeviceStatus' }
        since: { type: [string, 'null'], format: date-time }
        systemType: { $ref: '#/components/schemas/SystemType' }
        siteId: { type: string }
        siteName: { type: string }
        siteNameEn: { type: [string, 'null'] }
        roadNo: { type: string }
        areaCode: { type: string }
    SystemSummary:
      type: object
      description: Counts of sites.
      additionalProperties: false
      required: [systemType, total, online, faulty]
      properties:
        systemType: { $ref: '#/components/schemas/SystemType' }
        total: { type: integer }
        online: { type: integer }
        faulty: { type: integer }
    Site:
      type: object
      description: The optional fields are absent with scope=all, and nameEn and kilometer also where they are not recorded.
      additionalProperties: false
      required: [id, systemType, name, roadNo, province, areaCode, lat, lng, status]
      properties:
        id: { type: string }
        systemType: { $ref: '#/components/schemas/SystemType' }
        name: { type: string }
        roadNo: { type: string }
        province: { type: string }
        areaCode: { type: string }
        lat: { type: number }
        lng: { type: number }
        status: { $ref: '#/components/schemas/SiteStatus' }
        nameEn: { type: string }
        kilometer: { type: number }
        deviceCount: { type: integer }
        faultyDeviceCount: { type: integer }
    SiteDetail:
      type: object
      additionalProperties: false
      required:
        [id, systemType, name, nameEn, roadNo, kilometer, province, areaCode, lat, lng, status, equipment, cameras]
      properties:
        id: { type: string }
        systemType: { $ref: '#/components/schemas/SystemType' }
        name: { type: string }
        nameEn: { type: [string, 'null'] }
        roadNo: { type: string }
        kilometer: { type: [number, 'null'] }
        province: { type: string }
        areaCode: { type: string }
        lat: { type: number }
        lng: { type: number }
        status: { $ref: '#/components/schemas/SiteStatus' }
        equipment: { type: array, items: { $ref: '#/components/schemas/Equipment' } }
        cameras: { type: array, items: { $ref: '#/components/schemas/Camera' } }
    Equipment:
      type: object
      additionalProperties: false
      required: [id, siteId, kind, status, lastChangeAt]
      properties:
        id: { type: string }
        siteId: { type: string }
        kind: { type: string }
        status: { $ref: '#/components/schemas/DeviceStatus' }
        lastChangeAt: { type: string, format: date-time }
    Camera:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          siteId,
          siteName,
          siteNameEn,
          roadNo,
          areaCode,
          online,
          offlineSince,
          streamUrl,
          lastImageUrl,
          lastImageAt,
          mediaExpiresAt,
        ]
      properties:
        id: { type: string }
        name: { type: string }
        siteId: { type: string }
        siteName: { type: string }
        siteNameEn: { type: [string, 'null'] }
        roadNo: { type: string }
        areaCode: { type: string }
        online: { type: boolean }
        offlineSince:
          { type: [string, 'null'], format: date-time, description: 'Null while online, or when the start is unknown.' }
        streamUrl: { type: [string, 'null'], description: 'Path and query on this server.' }
        lastImageUrl: { type: [string, 'null'], description: 'Path and query on this server.' }
        lastImageAt: { type: [string, 'null'], format: date-time }
        mediaExpiresAt: { type: string, format: date-time, description: 'When the token in both URLs expires.' }
    CameraAlert:
      type: object
      additionalProperties: false
      required:
        [
          id,
          cameraId,
          cameraName,
          siteId,
          siteName,
          siteNameEn,
          roadNo,
          areaCode,
          openedAt,
          offlineSince,
          severity,
          acknowledgedOnWeb,
          siteDeviceCount,
          siteFaultyDeviceCount,
        ]
      properties:
        id: { type: string }
        cameraId: { type: string }
        cameraName: { type: string }
        siteId: { type: string }
        siteName: { type: string }
        siteNameEn: { type: [string, 'null'] }
        roadNo: { type: string }
        areaCode: { type: string }
        openedAt:
          {
            type: [string, 'null'],
            format: date-time,
            description: 'Where the web system raised no alert, equal to offlineSince.',
          }
        offlineSince: { type: [string, 'null'], format: date-time }
        severity: { type: integer, minimum: 1, maximum: 3 }
        acknowledgedOnWeb: { type: boolean }
        siteDeviceCount: { type: integer }
        siteFaultyDeviceCount: { type: integer }
    SiteStats:
      type: object
      additionalProperties: false
      required: [siteId, areaCode, range, bucketSize, metrics]
      properties:
        siteId: { type: string }
        areaCode: { type: string }
        range: { $ref: '#/components/schemas/StatsRange' }
        bucketSize:
          {
            type: string,
            enum: [hour, day],
            description: 'Hours for 24h; otherwise days in Asia/Bangkok. The last bucket is the current one.',
          }
        metrics: { type: array, items: { $ref: '#/components/schemas/MetricSeries' } }
    MetricSeries:
      type: object
      additionalProperties: false
      required: [metric, unit, aggregation, buckets]
      properties:
        metric: { type: string }
        unit: { oneOf: [{ $ref: '#/components/schemas/MetricUnit' }, { type: 'null' }] }
        aggregation: { type: string, enum: [sum, average] }
        buckets: { type: array, items: { $ref: '#/components/schemas/StatBucket' }, description: 'Oldest first.' }
    MetricUnit:
      type: string
      enum: [vehicles, incidents, crossings, kwh, kmh, seconds, percent, tonnes]
    StatBucket:
      type: object
      additionalProperties: false
      required: [bucketStart, value]
      properties:
        bucketStart: { type: string, format: date-time }
        value: { type: [number, 'null'], description: 'Null for a bucket without data.' }
